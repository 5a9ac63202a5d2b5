<!-- Shown until JavaScript draws the widget: when it is placed, after a restart and on expiry. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background">

    <TextView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_gravity="center"
        android:text="@string/widget_placeholder"
        android:textColor="@color/brand"
        android:textSize="15sp"
        android:textStyle="bold" />
</FrameLayout>
