<?xml version="1.0" encoding="utf-8"?>
<!-- The picker preview from API 31. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_dawn_background"
    android:orientation="vertical"
    android:padding="14dp">

    <TextView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:fontFamily="sans-serif-medium"
        android:maxLines="1"
        android:text="@string/widget_preview_state"
        android:textColor="@color/dawn_accent"
        android:textSize="13sp" />

    <TextView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:maxLines="1"
        android:text="@string/widget_preview_caption"
        android:textColor="@color/dawn_text_muted"
        android:textSize="14sp" />

    <TextView
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="48sp"
        android:autoSizeTextType="uniform"
        android:fontFamily="sans-serif-light"
        android:includeFontPadding="false"
        android:maxLines="1"
        android:text="@string/widget_preview_time"
        android:textColor="@color/dawn_text" />

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="48dp"
        android:background="@drawable/widget_button_shape">

        <TextView
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_gravity="center"
            android:drawableStart="@drawable/widget_pause_icon"
            android:drawablePadding="4dp"
            android:fontFamily="sans-serif-medium"
            android:gravity="center_vertical"
            android:maxLines="1"
            android:text="@string/widget_preview_button"
            android:textColor="@color/dawn_on_accent"
            android:textSize="14sp" />
    </FrameLayout>
</LinearLayout>
