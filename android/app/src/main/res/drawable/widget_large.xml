<!-- The widget's shape, for the launcher's picker. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="340dp"
    android:height="288dp"
    android:viewportWidth="340"
    android:viewportHeight="288">
    <path
        android:fillColor="@color/canvas"
        android:pathData="M24,0h292a24,24 0 0 1 24,24v240a24,24 0 0 1 -24,24h-292a24,24 0 0 1 -24,-24v-240a24,24 0 0 1 24,-24z" />
    <path
        android:fillColor="@color/brand"
        android:pathData="M32,28h16a12,12 0 0 1 12,12v16a12,12 0 0 1 -12,12h-16a12,12 0 0 1 -12,-12v-16a12,12 0 0 1 12,-12z
            M192,28h16a12,12 0 0 1 12,12v16a12,12 0 0 1 -12,12h-16a12,12 0 0 1 -12,-12v-16a12,12 0 0 1 12,-12z
            M32,92h16a12,12 0 0 1 12,12v16a12,12 0 0 1 -12,12h-16a12,12 0 0 1 -12,-12v-16a12,12 0 0 1 12,-12z
            M192,92h16a12,12 0 0 1 12,12v16a12,12 0 0 1 -12,12h-16a12,12 0 0 1 -12,-12v-16a12,12 0 0 1 12,-12z
            M32,156h16a12,12 0 0 1 12,12v16a12,12 0 0 1 -12,12h-16a12,12 0 0 1 -12,-12v-16a12,12 0 0 1 12,-12z
            M192,156h16a12,12 0 0 1 12,12v16a12,12 0 0 1 -12,12h-16a12,12 0 0 1 -12,-12v-16a12,12 0 0 1 12,-12z
            M32,220h16a12,12 0 0 1 12,12v16a12,12 0 0 1 -12,12h-16a12,12 0 0 1 -12,-12v-16a12,12 0 0 1 12,-12z
            M192,220h16a12,12 0 0 1 12,12v16a12,12 0 0 1 -12,12h-16a12,12 0 0 1 -12,-12v-16a12,12 0 0 1 12,-12z" />
    <path
        android:pathData="M76,39h72M76,57h44
            M236,39h72M236,57h44
            M76,103h72M76,121h44
            M236,103h72M236,121h44
            M76,167h72M76,185h44
            M236,167h72M236,185h44
            M76,231h72M76,249h44
            M236,231h72M236,249h44"
        android:strokeAlpha="0.4"
        android:strokeColor="@color/brand"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
</vector>
