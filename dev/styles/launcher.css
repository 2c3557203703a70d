/* The home screen, and the shortcuts under a long press. */
.launcher {
    display: grid;
    grid-template-rows: auto 1fr auto auto;
    gap: 18px;
    padding: calc(var(--top) + 36px) 14px calc(var(--bottom) + 6px);

    .big-clock,
    .tile {
        margin-inline: 12px;
    }

    .tile {
        width: 180px;
        height: 68px;
        border: 1px solid var(--line);
        background: var(--surface);
    }

    .tile[aria-pressed='true'] {
        --quiet: var(--brand);
        border-color: var(--brand);
        background: linear-gradient(135deg, color-mix(in srgb, var(--brand) 16%, var(--surface)), var(--surface));
        color: var(--text);
    }
}

.app-grid {
    display: grid;
    align-content: space-evenly;
    grid-template-columns: repeat(4, 1fr);
    gap: 16px 0;
    padding: 0 6px;

    button {
        display: grid;
        justify-items: center;
        gap: 5px;
        border-radius: 12px;
        font-size: 12px;
    }

    &.dock {
        align-self: end;
        padding-block: 14px 10px;
        border-radius: 28px;
        background: color-mix(in srgb, var(--os-card) 50%, transparent);
    }
}

.has-shortcuts {
    position: relative;
    display: grid;

    /* Above the menu's backdrop, so that the end of a long press does not close it. */
    > button {
        position: relative;
    }
}

.app-grid .shortcuts {
    position: absolute;
    right: 0;
    bottom: calc(100% + 10px);
    width: 200px;
    padding: 6px;
    border-radius: 24px;
    background: var(--os-card);
    box-shadow: 0 6px 24px #0004;
    animation: appear 0.15s;

    /* A click anywhere else closes it. */
    &::before {
        content: '';
        position: absolute;
        inset: -100cqh -100cqw;
    }

    button {
        position: relative;
        display: flex;
        align-items: center;
        gap: 12px;
        width: 100%;
        height: 48px;
        padding: 0 8px;
        border-radius: 18px;
        font-size: 14px;
    }

    button:hover {
        background: var(--os-fill);
    }

    .round {
        width: 34px;
        height: 34px;
    }
}

@container (orientation: landscape) {
    .launcher {
        grid-auto-flow: column;
        grid-template: 1fr auto / 1fr 340px;
        gap: 4px;
        padding-block: var(--top) var(--bottom);
    }

    .app-grid {
        gap: 4px 0;
    }

    .app-grid :is(img, svg) {
        max-height: 13cqh;
    }
}
