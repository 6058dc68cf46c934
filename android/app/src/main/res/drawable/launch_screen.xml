<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@android:color/white" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <solid android:color="@color/orange" />
            <corners android:radius="22dp" />
        </shape>
    </item>
    <item android:width="162dp" android:height="162dp" android:gravity="center" android:drawable="@drawable/ic_vial" />
</layer-list>
