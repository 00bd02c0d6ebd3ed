<?xml version="1.0" encoding="utf-8"?>
<!-- 288dp is the icon size of the system splash screen that precedes this one from API 31. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/dawn_background" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
