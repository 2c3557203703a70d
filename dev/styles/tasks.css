/* Open apps, full screen or as cards in Recents. */
.tasks {
    pointer-events: none;
}

.task,
.task-card,
.task-window {
    position: absolute;
    inset: 0;
}

.task {
    pointer-events: auto;
}

.task[data-shown='false'] {
    visibility: hidden;
}

.task-window,
.veil {
    background: var(--os-ground);
}

/* Android does not shrink an edge-to-edge app for the keyboard. */
.task-window iframe {
    display: block;
    width: 100%;
    height: var(--height);
    border: 0;
}

.tasks[data-recents='true'] {
    --shrink: 0.42;
    inset: var(--top) 0 var(--bottom);
    display: flex;
    flex-wrap: wrap;
    gap: 4px 4%;
    padding: 8px 5.9%;
    overflow: hidden auto;
    pointer-events: auto;

    &:not(:has(.empty)) {
        align-content: start;
    }

    .task[data-shown='true'] {
        position: relative;
        width: calc(var(--width) * var(--shrink));
        animation: appear 0.2s;
    }

    .task > header {
        display: flex;
        align-items: center;
        gap: 6px;
        margin-right: -12px;
        font-size: 13px;
    }

    .task > header b {
        flex: 1;
    }

    .task-card {
        position: relative;
        height: calc(var(--height) * var(--shrink));
        overflow: clip;
        border-radius: 16px;
        box-shadow: 0 4px 16px #0003;
    }

    .task-window {
        width: var(--width);
        height: var(--height);
        scale: var(--shrink);
        transform-origin: 0 0;
    }
}
