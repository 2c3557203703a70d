/* Android's own windows: the shade, the keyguard, a call, dialogs and toasts. */
.shade {
    display: grid;
    align-content: start;
    gap: 16px;
    grid-template-rows: auto minmax(0, max-content);
    padding: calc(var(--top) + 8px) 12px var(--bottom);
    background: var(--os-sheet);
    animation: drop 0.18s ease-out;
}

.tiles {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-content: start;
    gap: 8px;

    .date {
        grid-column: span 2;
        padding: 2px 8px 4px;
        font: 15px var(--strong);
    }
}

.tile {
    display: flex;
    align-items: center;
    gap: 8px;
    min-width: 0;
    height: 64px;
    padding: 0 6px 0 14px;
    border-radius: 22px;
    background: var(--os-card);
    font-size: 13.5px;
    text-align: left;

    span {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
    }

    small {
        display: -webkit-box;
        overflow: hidden;
        font-size: 12px;
        line-height: 1.25;
        white-space: normal;
        text-wrap: balance;
        -webkit-box-orient: vertical;
        -webkit-line-clamp: 2;
    }

    &[aria-pressed='true'] {
        --quiet: var(--on-brand);
        background: var(--brand);
        color: var(--on-brand);
    }
}

.notices {
    display: grid;
    align-content: start;
    gap: 4px;
    overflow-y: auto;
    border-radius: 20px;
}

.clear-all {
    justify-self: end;
}

.notice {
    border-radius: 20px;
    background: var(--os-card);

    > button {
        display: flex;
        align-items: center;
        gap: 12px;
        width: 100%;
        padding: 12px 14px;
        border-radius: inherit;
        font-size: 13.5px;
        text-align: left;
        outline-offset: -2px;
    }

    b {
        display: block;
        font-size: 14px;
    }

    footer:not(:empty) {
        margin-top: -8px;
        padding: 0 4px 6px 48px;
    }
}

.heads-up {
    position: absolute;
    inset: calc(var(--top) + 4px) 10px auto;
    border-radius: 20px;
    box-shadow: 0 6px 24px #0004;
    animation: drop 0.2s ease-out;
}

.toast {
    position: absolute;
    inset: auto 24px calc(var(--bottom) + 76px);
    width: fit-content;
    margin: auto;
    padding: 11px 18px;
    border-radius: 22px;
    background: #33373f;
    color: #f4f5f7;
    font-size: 13.5px;
    pointer-events: none;
    animation: appear 0.2s;
}

.round {
    display: grid;
    flex: none;
    place-items: center;
    width: 64px;
    height: 64px;
    border-radius: 50%;
    background: var(--os-tint);
}

.keyguard,
.call {
    display: flex;
    flex-direction: column;
    align-items: center;
    padding: 12cqh 24px calc(var(--bottom) + 6cqh);
    text-align: center;

    button {
        display: grid;
        justify-items: center;
        gap: 8px;
        border-radius: 16px;
    }

    > :last-child {
        margin-top: auto;
    }
}

.keyguard {
    gap: 1.5cqh;
    background: var(--wallpaper);
}

.call {
    background: linear-gradient(var(--os-tint), var(--os-ground) 70%);

    .avatar {
        display: grid;
        place-items: center;
        width: 12cqh;
        aspect-ratio: 1;
        border-radius: 50%;
        background: var(--brand);
        color: var(--on-brand);
        font-size: 5cqh;
    }

    h3 {
        margin-top: 2cqh;
        font-size: 28px;
    }

    footer {
        display: flex;
        gap: 88px;
    }

    .decline {
        background: #cc3a30;
        color: #fff;
    }

    .answer {
        background: #178c48;
        color: #fff;
    }
}

.scrim {
    position: absolute;
    inset: 0;
    display: flex;
    align-items: center;
    justify-content: center;
    padding: var(--top) 24px var(--bottom);
    background: #0008;
    animation: appear 0.15s;
}

.dialog {
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 14px;
    width: 100%;
    max-width: 412px;
    max-height: 100%;
    padding: 24px 20px 12px;
    overflow-y: auto;
    border-radius: 28px;
    background: var(--os-card);
    text-align: center;

    h3 {
        font-size: 18px;
        line-height: 1.3;
    }

    p {
        color: var(--quiet);
    }

    footer {
        display: flex;
        flex-wrap: wrap;
        justify-content: space-evenly;
        width: 100%;
    }
}

.scrim[data-sheet='true'] {
    align-items: end;
    padding: var(--top) 0 0;

    .dialog {
        padding-bottom: 4px;
        border-bottom: var(--bottom) solid transparent;
        border-radius: 28px 28px 0 0;
    }
}

@container (orientation: landscape) {
    .dialog {
        gap: 4px;
        padding-top: 12px;
    }

    .dialog > img {
        display: none;
    }

    .dialog .pin-pad button {
        height: 32px;
    }

    .shade {
        grid-template: minmax(0, 1fr) / 1fr 1fr;
    }
}
