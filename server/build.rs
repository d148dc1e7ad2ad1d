fn main() {
    // Macros embed these directories, and Cargo does not track the files that a macro reads.
    println!("cargo:rerun-if-changed=migrations");
    println!("cargo:rerun-if-changed=locales");
    println!("cargo:rerun-if-changed=static");
}
