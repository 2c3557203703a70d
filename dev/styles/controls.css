.group h2 {
    margin: 0 4px 6px;
    color: var(--quiet);
    font-size: 13px;
}

.card {
    border: 1px solid var(--line);
    border-radius: 14px;
    background: var(--surface);
}

.card > :is(.row, .actions):not(:first-child) {
    border-top: 1px solid var(--line);
}

.note {
    margin: 6px 4px 0;
    color: var(--quiet);
    font-size: 12.5px;
}

.problem {
    color: var(--alert);
    overflow-wrap: anywhere;
}

.row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 44px;
    padding: 6px 10px 6px 14px;
    text-align: left;
}

[role='switch'] {
    flex: none;
    width: 42px;
    height: 24px;
    padding: 4px;
    border-radius: 12px;
    appearance: none;
    cursor: pointer;
    background: var(--line);
    transition: background 0.15s;

    &::after {
        content: '';
        display: block;
        width: 16px;
        height: 16px;
        border-radius: 50%;
        background: var(--quiet);
        transition: translate 0.15s;
    }

    &:checked {
        background: var(--brand);
    }

    &:checked::after {
        background: var(--on-brand);
        translate: 18px;
    }
}

.segments {
    display: flex;
    flex: none;
    padding: 2px;
    border-radius: 10px;
    background: var(--raised);

    label {
        position: relative;
        min-width: 44px;
        padding: 5px 9px;
        border-radius: 8px;
        color: var(--quiet);
        font: 12.5px/18px var(--strong);
        text-align: center;
    }

    label:hover {
        color: var(--text);
    }

    label:has(:checked) {
        background: var(--brand);
        color: var(--on-brand);
    }

    input {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        opacity: 0;
        cursor: pointer;
    }
}

select {
    height: 32px;
    padding: 0 8px;
    border: 0;
    border-radius: 10px;
    background: var(--raised);
    color: inherit;
    font: 12.5px var(--strong);
    cursor: pointer;
}

.actions {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
    padding: 10px;

    > :last-child:nth-child(odd) {
        grid-column: 1 / -1;
    }

    &.four {
        grid-template-columns: repeat(4, 1fr);
    }

    &.danger > :last-child {
        color: var(--alert);
    }
}

.action {
    position: relative;
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 36px;
    padding: 0 6px;
    border-radius: 10px;
    background: var(--raised);
    font: 13px var(--strong);

    &:not(:disabled):hover {
        background: var(--line);
    }

    svg {
        color: var(--brand);
    }
}

.angle {
    span,
    b {
        flex: none;
        width: 40px;
    }

    b {
        font-variant-numeric: tabular-nums;
        text-align: right;
    }

    input {
        flex: 1;
        min-width: 0;
        height: 28px;
        accent-color: var(--brand);
        cursor: pointer;
    }
}

.icon-button {
    display: grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 44px;
    border-radius: 50%;
}

.text-button {
    min-height: 40px;
    padding: 0 10px;
    border-radius: 20px;
    color: var(--brand);
    font: 13.5px var(--strong);
}

:is(.icon-button, .text-button):hover {
    background: color-mix(in srgb, currentColor 10%, transparent);
}
