<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#2563d9" android:pathData="M0,0h108v108h-108z" />
    <path android:fillColor="#ffffff" android:fillAlpha="0.11" android:pathData="M54,54L133.7,61.0L131.3,74.7zM54,54L126.5,87.8L119.5,99.9zM54,54L110.6,110.6L99.9,119.5zM54,54L87.8,126.5L74.7,131.3zM54,54L61.0,133.7L47.0,133.7zM54,54L33.3,131.3L20.2,126.5zM54,54L8.1,119.5L-2.6,110.6zM54,54L-11.5,99.9L-18.5,87.8zM54,54L-23.3,74.7L-25.7,61.0zM54,54L-25.7,47.0L-23.3,33.3zM54,54L-18.5,20.2L-11.5,8.1zM54,54L-2.6,-2.6L8.1,-11.5zM54,54L20.2,-18.5L33.3,-23.3zM54,54L47.0,-25.7L61.0,-25.7zM54,54L74.7,-23.3L87.8,-18.5zM54,54L99.9,-11.5L110.6,-2.6zM54,54L119.5,8.1L126.5,20.2zM54,54L131.3,33.3L133.7,47.0z" />
    <path android:pathData="M0,0h108v108h-108z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="radial" android:centerX="54" android:centerY="54" android:gradientRadius="52">
                <item android:offset="0.3" android:color="#0005070c" />
                <item android:offset="1" android:color="#7305070c" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
