<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:color="@color/control_selected" android:state_pressed="true" />
    <item android:color="@color/control_quiet" />
</selector>
