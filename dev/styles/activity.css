@import './fonts.css';

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
    flex-direction: column;
}

/* A phone has no scroll bars that take room, and a drag selects no text. */
* {
    scrollbar-width: none;
}

body {
    user-select: none;
}

/* react-native-web's KeyboardAvoidingView does nothing. */
[data-testid='keyboard-avoiding'] {
    padding-bottom: var(--keyboard, 0) !important;
}
