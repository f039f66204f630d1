<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path
            android:fillColor="#5566DD"
            android:pathData="M26,0h44a26,26 0,0 1,26 26v44a26,26 0,0 1,-26 26h-44a26,26 0,0 1,-26 -26v-44a26,26 0,0 1,26 -26z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillAlpha="0.24"
            android:pathData="M25,38h46a13,13 0,0 1,0 26h-46a13,13 0,0 1,0 -26z" />
        <path
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5"
            android:strokeLineCap="round"
            android:pathData="M20,54c8,0 9,-11 17,-11s9,17 18,17s9,-17 17,-22" />
        <path
            android:fillColor="#FFC978"
            android:pathData="M65,37a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
    </group>
</vector>
