<!-- The widget's shape, for the launcher's picker. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="160dp"
    android:height="160dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <path
        android:fillColor="@color/canvas"
        android:pathData="M24,0h112a24,24 0 0 1 24,24v112a24,24 0 0 1 -24,24h-112a24,24 0 0 1 -24,-24v-112a24,24 0 0 1 24,-24z" />
    <path
        android:fillColor="@color/brand"
        android:pathData="M34,18h20a16,16 0 0 1 16,16v20a16,16 0 0 1 -16,16h-20a16,16 0 0 1 -16,-16v-20a16,16 0 0 1 16,-16z" />
    <path
        android:pathData="M22,116h76
            M22,136h48"
        android:strokeAlpha="0.4"
        android:strokeColor="@color/brand"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
</vector>
