<!-- Each action is a command. A launcher remembers a pinned shortcut by its id. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/launcher_on"
        android:shortcutId="on"
        android:shortcutShortLabel="@string/launcher_on">
        <intent
            android:action="on"
            android:targetClass="app.sidelong.shortcuts.LauncherShortcutActivity"
            android:targetPackage="app.sidelong" />
    </shortcut>
    <shortcut
        android:icon="@drawable/launcher_window"
        android:shortcutId="readingWindow"
        android:shortcutShortLabel="@string/launcher_window">
        <intent
            android:action="readingWindow"
            android:targetClass="app.sidelong.shortcuts.LauncherShortcutActivity"
            android:targetPackage="app.sidelong" />
    </shortcut>
    <shortcut
        android:icon="@drawable/launcher_pause"
        android:shortcutId="pause"
        android:shortcutShortLabel="@string/launcher_pause">
        <intent
            android:action="pause"
            android:targetClass="app.sidelong.shortcuts.LauncherShortcutActivity"
            android:targetPackage="app.sidelong" />
    </shortcut>
</shortcuts>
