/* What Sidelong's native windows draw besides the Scene. */
.overlay[data-touches='passes'],
.overlay[data-touches='passes'] > :not(.handle) * {
    pointer-events: none;
}

.handle {
    position: absolute;
    display: grid;
    place-items: center;
    border-radius: 50%;
    background: #21252c;
    box-shadow: inset 0 0 0 1px #59626f;
    color: #eef0f3;
    cursor: grab;
    pointer-events: auto;
    touch-action: none;

    &:has(:focus-visible) {
        outline: 2px solid #66a3ff;
    }
}

.panic {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 24px;
    padding: 24px;
    touch-action: none;
}

.hint {
    color: #fff;
    font-size: 18px;
    text-align: center;
    white-space: pre-line;
}

.crash {
    width: 100%;
    max-width: 320px;
    padding: 22px 0 12px;
    border-radius: 28px;

    p {
        padding: 0 24px 10px;
        font-size: 20px;
    }

    button {
        display: flex;
        align-items: center;
        gap: 16px;
        width: 100%;
        height: 48px;
        padding: 0 24px;
        font-size: 15px;
    }
}
