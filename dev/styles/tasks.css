/* Open apps, full screen, split or as cards in Recents. */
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

.tasks:has([data-half]) {
    background: #000;
}

.task[data-half] {
    --half: calc(50% + 3px);
    --height: 100%;
    overflow: clip;
    border-radius: 14px;

    .app {
        overflow-y: auto;
    }
}

@container (orientation: portrait) {
    .task[data-half='0'] {
        --bottom: 0px;
        bottom: var(--half);
    }

    .task[data-half='1'] {
        --top: 0px;
        top: var(--half);
    }
}

@container (orientation: landscape) {
    .task[data-half='0'] {
        right: var(--half);
    }

    .task[data-half='1'] {
        left: var(--half);
    }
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
