<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#1463F3" android:endColor="#4A2BD8" />
</shape>
