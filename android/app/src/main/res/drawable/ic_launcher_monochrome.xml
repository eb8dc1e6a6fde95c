<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="84"
    android:viewportHeight="84">
    <group android:translateX="26" android:translateY="26">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M8 0h16a8 8 0 0 1 8 8v13L21 32H8a8 8 0 0 1-8-8V8a8 8 0 0 1 8-8z M15 22c-5-3.6-8-6.5-8-10a4.4 4.4 0 0 1 8-2.5A4.4 4.4 0 0 1 23 12c0 3.5-3 6.4-8 10z" />
    </group>
</vector>
