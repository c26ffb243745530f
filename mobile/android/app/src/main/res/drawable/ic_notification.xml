<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/logo.svg by npm run generate:icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#ffffff" android:pathData="M35 7a13 13 0 0 0 26 0l22 7-8 19v10L48 57 21 43V33l-8-19zM21 53l27 14 27-14v22L48 89 21 75z" />
    </group>
</vector>
