<resources>
    <style name="Theme.Sidelong" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/brand</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowLightStatusBar">@bool/light_theme</item>
    </style>

    <style name="Theme.Sidelong.Splash" parent="Theme.SplashScreen.IconBackground">
        <item name="windowSplashScreenBackground">@color/page</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/launcher_ground</item>
        <item name="postSplashScreenTheme">@style/Theme.Sidelong</item>
        <item name="android:windowLightStatusBar">@bool/light_theme</item>
    </style>

    <style name="Theme.Sidelong.Invisible" parent="android:Theme.Translucent.NoTitleBar">
        <item name="android:windowAnimationStyle">@null</item>
        <item name="android:windowDisablePreview">true</item>
    </style>
</resources>
