<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#7E22CE" android:endColor="#3730A3" />
</shape>
