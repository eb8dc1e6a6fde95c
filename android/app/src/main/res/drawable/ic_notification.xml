<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="38"
    android:viewportHeight="38">
    <group android:translateX="3" android:translateY="3">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M8 0h16a8 8 0 0 1 8 8v13L21 32H8a8 8 0 0 1-8-8V8a8 8 0 0 1 8-8z M15 22c-5-3.6-8-6.5-8-10a4.4 4.4 0 0 1 8-2.5A4.4 4.4 0 0 1 23 12c0 3.5-3 6.4-8 10z" />
    </group>
</vector>
