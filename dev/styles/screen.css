/* The display: its bars and the keyboard. */
.screen {
    position: relative;
    overflow: clip;
    border-radius: 28px;
    container-type: size;
    user-select: none;

    * {
        scrollbar-width: none;
    }
}

.layer {
    position: absolute;
    inset: 0;
    isolation: isolate;
}

.empty {
    width: 100%;
    margin: auto;
    padding: 32px;
    color: var(--quiet);
    text-align: center;
}

.blackout {
    display: grid;
    place-content: center;
    justify-items: center;
    gap: 16px;
    padding: 32px;
    background: #000;
    color: #8a919c;
    text-align: center;
}

.status-bar,
.nav-bar {
    position: absolute;
    width: 100%;

    /* The bars lie over an ordinary overlay and stay bright. Over Sidelong they take the colour that it asks for. */
    &[data-ink='light-content'],
    .scrim ~ &:not(.shade ~ *),
    .overlay ~ &:not(.shade ~ *, [data-ink]) {
        color: #eef0f3;
    }

    &[data-ink='dark-content'] {
        color: #1b1e23;
    }
}

.status-bar {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    align-items: center;
    height: var(--top);
    padding: 2px 20px 0;
    font: 12.5px var(--strong);
    outline-offset: -3px;
    touch-action: none;

    span {
        display: flex;
        align-items: center;
        gap: 5px;
    }

    span:last-child {
        justify-content: end;
    }

    > svg {
        opacity: 0.4;
        transition: 0.15s;
    }

    &:hover > svg {
        opacity: 1;
    }

    &[aria-expanded='true'] > svg {
        rotate: 180deg;
    }
}

.nav-bar {
    bottom: 0;
    display: flex;
    justify-content: center;
    gap: 20px;
    height: var(--bottom);

    button {
        display: grid;
        place-items: center;
        width: 72px;
        margin: 3px 0;
        border-radius: 20px;
    }

    button:enabled:hover {
        background: #8884;
    }
}

.apps {
    display: flex;
    flex-direction: column;
    background: var(--wallpaper);
}

.desktop {
    position: relative;
    flex: 1;
}

.desktop:has(+ .keyboard) {
    --bottom: 0px;
}

.big-clock {
    display: grid;
    align-content: center;

    .time {
        font-size: 60px;
        letter-spacing: -0.04em;
        line-height: 1.1;
    }

    .date {
        font-size: 15px;
    }
}

.keyboard {
    position: relative;
    display: grid;
    gap: 6px;
    padding: 8px 4px calc(var(--bottom) + 2px);
    background: var(--os-sheet);

    div {
        display: flex;
        justify-content: center;
        gap: 4px;
    }

    button {
        display: grid;
        flex: 0 1 9.2%;
        place-items: center;
        height: 40px;
        border-radius: 8px;
        background: var(--os-card);
        font-size: 17px;
    }

    [aria-label] {
        flex: 1 1 13%;
        background: var(--os-tint);
    }

    [aria-label='Space'] {
        flex-basis: 52%;
        background: var(--os-card);
    }

    [aria-pressed='true'] {
        background: var(--brand);
        color: var(--on-brand);
    }

    &[data-number-pad='true'] {
        div {
            justify-content: start;
        }

        button {
            flex: 0 0 calc(25% - 3px);
        }
    }
}

@container (orientation: landscape) {
    .keyboard {
        gap: 4px;
        padding-top: 4px;
    }

    .keyboard button {
        height: 26px;
    }
}
