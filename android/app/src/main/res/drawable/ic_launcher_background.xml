<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#047857" android:endColor="#0B5563" />
</shape>
