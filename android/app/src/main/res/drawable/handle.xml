<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#21252C"
        android:pathData="M0.5,24a23.5,23.5 0 1,0 47,0a23.5,23.5 0 1,0 -47,0Z"
        android:strokeColor="#59626F"
        android:strokeWidth="1" />
    <path
        android:pathData="M24,15V33M20,19L24,15L28,19M20,29L24,33L28,29"
        android:strokeColor="#EEF0F3"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.8" />
</vector>
