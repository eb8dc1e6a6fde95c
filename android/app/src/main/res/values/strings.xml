<resources>
    <string name="app_name" translatable="false">Hallnote</string>
    <string name="channel_messages">Messages</string>
    <string name="channel_activity">Votes, answers and friends</string>
    <string name="channel_reminders">Round reminders</string>
</resources>
