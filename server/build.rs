fn main() {
    // `sqlx::migrate!` embeds the migrations, and Cargo does not otherwise notice a new file.
    println!("cargo:rerun-if-changed=migrations");
}
