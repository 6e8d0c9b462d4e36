<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <path
        android:fillColor="@color/brand"
        android:pathData="M2 36a34 34 0 1 1 68 0a34 34 0 1 1 -68 0z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="@string/logo_path" />
    <path
        android:fillAlpha="0.55"
        android:fillColor="#FFFFFF"
        android:pathData="@string/logo_first_chevron_path" />
</vector>
