<?xml version="1.0" encoding="utf-8"?>
<!-- mark.svg, cropped and with a heavier stroke for the 24 dp status bar icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="54"
  android:viewportHeight="54">
  <group
    android:translateX="-27"
    android:translateY="-27">
    <path
      android:pathData="M31 41a6 6 0 0 1 6 -6h8.2a4 4 0 0 1 2.9 1.2l2.5 2.6a4 4 0 0 0 2.9 1.2H71a6 6 0 0 1 6 6v21a6 6 0 0 1 -6 6H37a6 6 0 0 1 -6 -6zM41 54.5v4M47.5 51v11M54 47.5v18M60.5 52v9M67 54.5v4"
      android:strokeColor="#FFFFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="4" />
  </group>
</vector>
