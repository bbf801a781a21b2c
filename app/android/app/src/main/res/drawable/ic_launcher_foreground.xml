<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.7" android:scaleY="0.7">
        <path android:fillColor="#FFFFFF" android:pathData="M54 20 83 36 54 52 25 36Z" />
        <path android:fillColor="#C7D2FE" android:pathData="M23 40 52 56V89L23 73Z" />
        <path android:fillColor="#A5B4FC" android:pathData="M85 40 56 56V89L85 73Z" />
        <path android:fillColor="#34D399" android:pathData="M37 29.4 66 45.4 72 42.1 43 26.1ZM66 50.5 72 47.2V59L66 62.3Z" />
    </group>
</vector>
