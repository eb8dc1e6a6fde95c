<!-- Replaces the list in react-native-share, which omits the external cache directory.
     react-native-view-shot writes to whichever cache directory has more free space. -->
<paths>
    <cache-path name="cache" path="/" />
    <external-cache-path name="external_cache" path="/" />
</paths>
