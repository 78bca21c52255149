<?xml version="1.0" encoding="utf-8"?>
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:insetLeft="16dp"
    android:insetRight="16dp">
    <shape>
        <solid android:color="@color/separator" />
        <size android:height="1px" />
    </shape>
</inset>
