<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Drops every permission that a library or its AARs would merge in. That includes
         androidx.core's DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION, so a library that calls
         ContextCompat.registerReceiver with RECEIVER_NOT_EXPORTED would need it back. -->
    <uses-permission tools:node="removeAll" />
    <uses-permission-sdk-23 tools:node="removeAll" />
</manifest>
