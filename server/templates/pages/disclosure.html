<div class="prose">
  <p>By checking the box, you agree to sign this document electronically and to get it, and notices about it, by email. You mean your electronic signature and initials to count just as they would in ink.</p>
  <h3>It covers this document only</h3>
  <p>You’ll be asked again for any other document.</p>
  <h3>You can sign on paper instead</h3>
  <p>Ask the agent who sent this for a paper copy, now or later. Curbsign charges you nothing; your agent can tell you if they charge for paper. Signing on paper may take longer.</p>
  <h3>You can change your mind</h3>
  <p>Nothing is signed until you tap Finish. To withdraw before then, choose “I can’t sign this”. After that, tell your agent if you no longer want records by email. That doesn’t undo a signature you already gave.</p>
  <h3>You keep a copy</h3>
  <p>When everyone has signed, the sealed PDF is emailed to you. If your email address changes, tell your agent.</p>
  <h3>What you need</h3>
  <p>An email account, an up-to-date web browser, and a way to open and save or print a PDF. By agreeing, you confirm that you can read the document on this page.</p>
  <h3>What is recorded</h3>
  <p>Your name, email address, signature and entries, when you opened and signed the document, and your IP address and type of device. They appear in the sealed PDF, which goes to every party, the agent and anyone the agent sends a copy to.</p>
</div>
