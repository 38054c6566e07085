<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar icon: a map pin. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:fillType="evenOdd"
        android:pathData="M12,2a8,8 0,0 0,-8 8c0,5 8,12 8,12s8,-7 8,-12a8,8 0,0 0,-8 -8zM12,7a3,3 0,1 1,0 6a3,3 0,1 1,0 -6z" />
</vector>
