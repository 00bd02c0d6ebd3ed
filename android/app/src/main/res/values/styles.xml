<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/dialog_accent</item>
        <item name="colorPrimary">@color/dawn_gradient_start</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:timePickerDialogTheme">@style/TimePickerDialogTheme</item>

        <!-- The launch screen. The window background shows until React Native draws over it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/ic_launcher_foreground</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/dawn_background</item>
        <item name="android:navigationBarColor">@color/dawn_background</item>
        <item name="android:statusBarColor">@color/dawn_background</item>
        <item name="android:windowLightNavigationBar" tools:targetApi="27">true</item>
        <item name="android:windowLightStatusBar">true</item>
    </style>

    <style name="TimePickerDialogTheme" parent="Theme.AppCompat.DayNight.Dialog">
        <item name="colorAccent">@color/dialog_accent</item>
        <item name="android:timePickerStyle">@style/TimePicker</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
    </style>

    <style name="TimePicker" parent="android:Widget.Material.Light.TimePicker">
        <item name="android:headerBackground">@drawable/dialog_header_background</item>
        <item name="android:numbersBackgroundColor">@color/dialog_surface_variant</item>
    </style>
</resources>
