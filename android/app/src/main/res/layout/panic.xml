<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="312dp"
    android:layout_height="wrap_content"
    android:layout_gravity="center"
    android:importantForAccessibility="noHideDescendants"
    android:orientation="vertical">

    <LinearLayout
        android:id="@+id/crash_card"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:background="@drawable/crash_card"
        android:orientation="vertical"
        android:paddingTop="22dp"
        android:paddingBottom="12dp"
        android:visibility="gone">

        <TextView
            android:id="@+id/crash_title"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:paddingHorizontal="24dp"
            android:textSize="20sp" />

        <TextView
            android:id="@+id/crash_close"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="12dp"
            android:background="@drawable/crash_row"
            android:drawableLeft="@drawable/ic_close"
            android:drawablePadding="16dp"
            android:gravity="center_vertical"
            android:minHeight="48dp"
            android:paddingHorizontal="24dp"
            android:textSize="16sp" />
    </LinearLayout>

    <TextView
        android:id="@+id/panic_hint"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center"
        android:padding="24dp"
        android:textColor="#FFFFFF"
        android:textSize="18sp" />
</LinearLayout>
