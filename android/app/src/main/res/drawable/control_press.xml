<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="@color/control_pressed">
    <item android:id="@android:id/mask" android:drawable="@drawable/control_pill" />
</ripple>
