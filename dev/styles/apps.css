/* The sample apps and Android's Settings. */
.app {
    display: flex;
    flex-direction: column;
    padding: var(--top) 0 var(--bottom);
    font-size: 15px;
}

.app-bar {
    display: flex;
    flex: none;
    align-items: center;
    gap: 4px;
    height: 52px;
    padding: 0 6px;

    h3 {
        flex: 1;
        font-size: 18px;
    }
}

.app-list {
    overflow-y: auto;

    .row {
        width: 100%;
        min-height: 60px;
        padding: 8px 20px;
    }

    button.row:hover {
        background: var(--os-fill);
    }
}

.app-intro {
    display: grid;
    justify-items: center;
    gap: 4px;
    padding: 16px;
}

.app-intro b {
    margin-top: 8px;
    font-size: 20px;
}

.app-note {
    padding: 8px 20px 20px;
    color: var(--quiet);
    font-size: 14px;
}

.access {
    display: flex;
    align-items: center;
    margin: 0 12px;
    padding: 6px 0 6px 16px;
    border-radius: 24px;
    background: var(--os-fill);
    --line: #8885;
}

.menu {
    position: absolute;
    right: 8px;
    padding: 14px 16px;
    border-radius: 8px;
    background: var(--os-card);
    box-shadow: 0 4px 16px #0004;
}

.thread {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
    overflow-y: auto;

    ol {
        display: grid;
        gap: 12px;
        padding: 8px 16px;
    }

    li {
        justify-self: start;
        max-width: 84%;
        padding: 10px 14px;
        border-radius: 20px 20px 20px 6px;
        background: var(--os-fill);
        font-size: 16px;
        overflow-wrap: anywhere;
    }

    [data-mine='true'] {
        justify-self: end;
        border-radius: 20px 20px 6px;
        background: var(--os-tint);
    }
}

.composer {
    display: flex;
    gap: 8px;
    padding: 6px 16px 8px;

    input {
        flex: 1;
        min-width: 0;
        padding: 0 18px;
        border-radius: 22px;
        outline: 0;
        background: var(--os-fill);
        font-size: 16px;
    }

    ::placeholder {
        color: var(--quiet);
    }

    .icon-button {
        background: var(--brand);
        color: var(--on-brand);
    }
}

.sign-in {
    display: flex;
    flex: 1;
    flex-flow: row wrap;
    place-content: safe center;
    align-items: center;
    gap: 8px 64px;
    overflow-y: auto;
}

.balance {
    margin: 4px 16px 8px;
    padding: 20px;
    border-radius: 20px;
    background: linear-gradient(120deg, #5b4bd6, #33288f);
    color: #fff;
}

.balance b {
    display: block;
    font-size: 32px;
}

.pin-pad {
    display: grid;
    grid-template-columns: repeat(3, 72px);
    gap: 1.4cqh 14px;

    button {
        display: grid;
        place-items: center;
        height: max(36px, 8cqh);
        border-radius: 32px;
        font-size: 22px;
    }

    [data-digit] {
        background: #8882;
    }

    [data-digit='0'] {
        grid-column: 2;
    }
}

.pin-dots {
    display: flex;
    grid-column: span 3;
    justify-content: center;
    gap: 14px;
    margin-bottom: 2cqh;

    i {
        width: 14px;
        height: 14px;
        border: 2px solid var(--quiet);
        border-radius: 50%;
    }

    [data-filled='true'] {
        border: 7px solid var(--brand);
    }
}

.photo-grid {
    display: grid;
    grid-auto-rows: max-content;
    grid-template-columns: repeat(auto-fill, minmax(104px, 1fr));
    gap: 2px;
    overflow-y: auto;
}

.photo {
    flex: 1;
    min-height: 0;
    padding-block: 14cqh;
}

:is(.photo-grid, .photo) svg {
    display: block;
    width: 100%;
    height: 100%;
}

@container (orientation: landscape) {
    .photo {
        padding-block: 0;
    }
}
