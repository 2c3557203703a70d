<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/launcher_ground" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <!-- A themed icon uses only the alpha, which already sets the band apart from the slats. -->
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
