<!-- Lucide's keyboard. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="22dp" android:height="22dp" android:viewportWidth="24" android:viewportHeight="24">
    <path
        android:pathData="M4,4h16a2,2 0 0,1 2,2v12a2,2 0 0,1 -2,2h-16a2,2 0 0,1 -2,-2v-12a2,2 0 0,1 2,-2ZM7,16h10M6,8h0.01M10,8h0.01M14,8h0.01M18,8h0.01M8,12h0.01M12,12h0.01M16,12h0.01"
        android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="2" />
</vector>
