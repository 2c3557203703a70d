<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/launcher_ground" />
    <foreground android:drawable="@drawable/launcher_on_glyph" />
</adaptive-icon>
