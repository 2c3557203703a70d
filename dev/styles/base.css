/* The page wears Sidelong's colours. The simulated Android has its own, the `os` ones. */
:root {
    color-scheme: light;
    --page: #e9ebef;
    --surface: #fff;
    --raised: #eceef2;
    --line: #d5d9e0;
    --text: #1b1e23;
    --quiet: #59626f;
    --brand: #0f66cc;
    --on-brand: #fff;
    --good: #13763f;
    --alert: #c23a2b;
    --glow: #fff;
    --os-ground: #fff;
    --os-sheet: #e7ebf4;
    --os-card: #fbfcff;
    --os-fill: #eceef3;
    --os-tint: #d3e3fd;
    --wallpaper:
        radial-gradient(130% 55% at 15% 108%, #8fb4ee 60%, transparent 60.2%),
        radial-gradient(150% 70% at 100% 100%, #b4cbf4 62%, transparent 62.2%),
        linear-gradient(170deg, #f6e7de, #d5def8 60%);
    --strong: Inter-SemiBold, system-ui, sans-serif;
}

:root[data-theme='dark'] {
    color-scheme: dark;
    --page: #0d0f12;
    --surface: #171a1f;
    --raised: #21252c;
    --line: #2d323b;
    --text: #eef0f3;
    --quiet: #98a0ac;
    --brand: #66a3ff;
    --on-brand: #08152a;
    --good: #54c28a;
    --alert: #f2726f;
    --glow: #222b3a;
    --os-ground: #121316;
    --os-sheet: #14171d;
    --os-card: #272b33;
    --os-fill: #2a2d34;
    --os-tint: #24467a;
    --wallpaper:
        radial-gradient(130% 55% at 15% 108%, #152645 60%, transparent 60.2%),
        radial-gradient(150% 70% at 100% 100%, #223a66 62%, transparent 62.2%),
        linear-gradient(170deg, #171a2e, #35406e 70%);
}

* {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
}

body {
    background: var(--page);
    color: var(--text);
    font:
        14px/1.4 Inter-Regular,
        system-ui,
        sans-serif;
}

h2,
h3,
b {
    font-family: var(--strong);
}

small {
    display: block;
    color: var(--quiet);
    font:
        12.5px/1.4 Inter-Regular,
        system-ui,
        sans-serif;
}

ol,
ul {
    list-style: none;
}

svg,
img {
    flex: none;
    pointer-events: none;
}

button,
input {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
}

button:enabled,
label {
    cursor: pointer;
}

button:enabled:active {
    opacity: 0.7;
}

button:disabled {
    opacity: 0.45;
}

:focus-visible,
:is(.segments label, .action):has(:focus-visible) {
    outline: 2px solid var(--brand);
    outline-offset: 1px;
}

.reader-only {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
}

@keyframes appear {
    from {
        opacity: 0;
    }
}

@keyframes drop {
    from {
        opacity: 0;
        translate: 0 -24px;
    }
}

@media (prefers-reduced-motion: reduce) {
    *,
    ::after {
        animation: none !important;
        transition: none !important;
    }
}
