<!-- A bell, so that the status bar tells a hidden notification from the guard's own. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M12,2.5A6.5,6.5 0 0,0 5.5,9V13.5L3.7,16.5Q3.2,18 4.6,18H19.4Q20.8,18 20.3,16.5L18.5,13.5V9A6.5,6.5 0 0,0 12,2.5ZM9.5,19.5A2.5,2.5 0 0,0 14.5,19.5Z" />
</vector>
