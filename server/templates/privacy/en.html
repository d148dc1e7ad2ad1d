<h1>Privacy notice</h1>
<p class="prose-summary">Gibyeol uses your information only to deliver events, invitations and reminders, to keep your gift ledger, and to prevent fraud. There are no ads and no trackers, and nothing is sold.</p>

<h2>Your contacts</h2>
<p>Contact names never leave your phone. Numbers are hashed on your phone before they are uploaded. A hashed number can be worked out again, so we protect it like a phone number. A contact’s actual number is uploaded only when you invite them by text.</p>

<h2>What we store, and for how long</h2>
<table>
<tr><th scope="col">Information</th><th scope="col">Kept</th></tr>
<tr><td>Username, name, verified number, settings, and hashes of your password and recovery code</td><td>Until you delete your account</td></tr>
<tr><td>Hashed contact numbers</td><td>Until a sync without them</td></tr>
<tr><td>Events with their photos, family and bank details, hashed guest lists and messages to guests</td><td>Until the host deletes the event</td></tr>
<tr><td>Replies, guestbook entries and the time you first opened an event</td><td>Until the event is deleted. You can delete your entry sooner.</td></tr>
<tr><td>Gift records and the people you have blocked</td><td>Until you remove them</td></tr>
<tr><td>Photos that no event uses</td><td>1 day</td></tr>
<tr><td>Notifications</td><td>90 days</td></tr>
<tr><td>Sign-ins, each with a random ID for the app’s installation</td><td>Until you sign out, or 2 years without use</td></tr>
<tr><td>A hashed verification code and its number</td><td>10 minutes, then deleted within an hour</td></tr>
<tr><td>Counts of codes, wrong passwords, texts, photo uploads and reports</td><td>1 day</td></tr>
<tr><td>Counts of new numbers in your contacts and guest lists</td><td>10 days</td></tr>
<tr><td>Reports, with a copy of the reported text</td><td>1 year</td></tr>
</table>
<p>Your IP address is held in memory for a few minutes to limit abuse. Gibyeol doesn’t store or log it.</p>

<h2>If you were invited without an account</h2>
<table>
<tr><th scope="col">Information</th><th scope="col">Kept</th></tr>
<tr><td>Your number, from the host, for texts about the event</td><td>30 days after the event ends</td></tr>
<tr><td>A text waiting to be sent</td><td>Until it is sent, or 30 days after it was due</td></tr>
<tr><td>The name, number, reply and guestbook entries you enter</td><td>Until the event is deleted. The host can delete your reply and entries sooner.</td></tr>
<tr><td>Your request to stop texts, with your hashed number</td><td>For as long as the request stands</td></tr>
<tr><td>Two cookies that let your browser change its own reply</td><td>400 days</td></tr>
</table>
<p>From the invitation page you can stop texts from one host or from all, and report the invitation.</p>

<h2>Who sees what</h2>
<ul>
<li>An event is seen by the people its host chooses, and by anyone who has its link. They see the host’s name and can confirm the host’s number.</li>
<li>The host sees your reply. Everyone who sees the event sees its guestbook.</li>
<li>Verified members who have your number can see that you use Gibyeol, and see your name if they add you to an invite list.</li>
<li>No other user sees your username, your contacts or your gift ledger.</li>
<li>Our text message provider receives each text and the number it goes to.</li>
</ul>

<h2>Your choices</h2>
<p>In the app’s Settings you can change your name or number, download your data, and delete your account.</p>
<p>Deleting your account removes your information above at once, and your photos within an hour. Guests of your upcoming events get a last notice. What other people hold stays with them: your hashed number in their contacts and guest lists, and their own gift records.</p>
{% if let Some(contact) = contact %}
<h2>Contact</h2>
<p>{{ contact }}</p>
{% endif %}
