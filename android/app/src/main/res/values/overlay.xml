<!-- The controls over other apps. They lie on a dark cover, so they look the same in both themes. -->
<resources>
    <color name="control_card">#171A1F</color>
    <color name="control_line">#59626F</color>
    <color name="control_text">#EEF0F3</color>
    <color name="control_quiet">#98A0AC</color>
    <color name="control_selected">#66A3FF</color>
    <color name="control_pressed">#40808080</color>

    <!-- A control's window has a fixed size, so large text grows only as far as it fits. -->
    <style name="ControlText">
        <item name="android:autoSizeMinTextSize">8dp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:gravity">center</item>
        <item name="android:maxLines">1</item>
    </style>
</resources>
