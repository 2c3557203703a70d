<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/control_card" />
    <stroke android:width="1dp" android:color="@color/control_line" />
    <corners android:radius="24dp" />
</shape>
