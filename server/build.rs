fn main() {
    // `sqlx::migrate!` and `rust_embed` embed these directories but do not track new files in them.
    println!("cargo:rerun-if-changed=migrations");
    println!("cargo:rerun-if-changed=../signer/dist");
}
