<?xml version="1.0" encoding="utf-8"?>
<!-- The picker preview before API 31. It has no words, so it serves every language. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="160dp"
    android:height="160dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <path
        android:name="card"
        android:pathData="M24,0h112a24,24 0 0 1 24,24v112a24,24 0 0 1 -24,24h-112a24,24 0 0 1 -24,-24v-112a24,24 0 0 1 24,-24z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="#FFF7EB"
                android:endX="0"
                android:endY="160"
                android:startColor="#FFD9A0"
                android:startX="0"
                android:startY="0"
                android:type="linear" />
        </aapt:attr>
    </path>
    <path
        android:name="state"
        android:pathData="M19,25h34"
        android:strokeColor="#9E4604"
        android:strokeLineCap="round"
        android:strokeWidth="7" />
    <path
        android:name="time"
        android:pathData="M17,53l8,-5v32 M34,64a11,16 0 0 1 22,0a11,16 0 0 1 -22,0z M65,59v1 M65,78v1 M74,64a11,16 0 0 1 22,0a11,16 0 0 1 -22,0z M103,64a11,16 0 0 1 22,0a11,16 0 0 1 -22,0z"
        android:strokeColor="#3A2412"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.5" />
    <path
        android:name="button"
        android:fillColor="#9E4604"
        android:pathData="M38,98h84a24,24 0 0 1 0,48h-84a24,24 0 0 1 0,-48z" />
    <path
        android:name="pause"
        android:fillColor="#FFFFFF"
        android:pathData="M73,114h5v16h-5z M82,114h5v16h-5z" />
</vector>
