<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-12.5" android:translateY="-10">
        <path
            android:strokeColor="#FFFFFF"
            android:strokeWidth="7"
            android:strokeLineCap="round"
            android:pathData="M20,54c8,0 9,-11 17,-11s9,17 18,17s9,-17 17,-22" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M65,37a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
    </group>
</vector>
