<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/control_card"
    android:orientation="vertical"
    android:padding="6dp">

    <TextView
        android:id="@+id/panel_title"
        style="@style/ControlText"
        android:layout_width="match_parent"
        android:layout_height="28dp"
        android:accessibilityLiveRegion="polite"
        android:autoSizeMaxTextSize="13sp"
        android:textColor="@color/control_quiet" />

    <LinearLayout
        android:id="@+id/panel_buttons"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:orientation="horizontal" />
</LinearLayout>
