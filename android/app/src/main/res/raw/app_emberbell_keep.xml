<?xml version="1.0" encoding="utf-8"?>
<!-- TypeScript refers to these by name, which the resource shrinker cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/*,@drawable/ic_notification" />
