<resources>
    <string name="channel_messages">메시지</string>
    <string name="channel_activity">투표, 답변, 친구 소식</string>
    <string name="channel_reminders">다음 라운드 알림</string>
</resources>
