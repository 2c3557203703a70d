<!-- Only what Android shows while the engine is not running. All other wording is in src/constants. -->
<resources>
    <string name="app_name">Sidelong</string>

    <string name="channel_guard">Screen Guard</string>
    <string name="channel_guard_description">Shown while the screen is covered or about to be, and when something stops that.</string>
    <string name="channel_hidden">Hidden notifications</string>
    <string name="channel_hidden_description">Silent notices that take the place of hidden notifications.</string>

    <string name="full_cover_label">Sidelong Full cover</string>
    <string name="full_cover_summary">Covers the keyboard, the bars and the notification shade too</string>
    <string name="full_cover_description">Full cover lets Sidelong draw its privacy overlay over the keyboard, the system bars, the notification shade and apps that hide overlays.\n\nIt cannot read the screen or what you type. It learns only which app is in front, so that it can guard the apps you choose, and it never stores or shares that.\n\nSome banking apps object to any accessibility service.</string>

    <string name="service_starting">Sidelong is starting</string>

    <string name="launcher_on">Guard on</string>
    <string name="launcher_window">Reading window</string>
    <string name="launcher_pause">Pause</string>

    <string name="shortcut_off">Off</string>
    <string name="widget_description">Turn your privacy tool on or off with one tap</string>
</resources>
