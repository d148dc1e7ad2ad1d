//! Caps and measures the memory of a server process on Linux.

use rlimit::{Resource, prlimit};

use crate::support::ServerProcess;

/// Makes the kernel refuse allocations beyond `max_growth_mib` more, which aborts the process.
/// The cap counts reserved address space, so it must exceed the expected resident growth.
pub fn cap_memory_growth(process: &ServerProcess, max_growth_mib: u64) {
    let max_bytes = (read_status_mib(process, "VmData:") + max_growth_mib) << 20;
    let process_id = process.child.id().try_into().unwrap();
    prlimit(process_id, Resource::DATA, Some((max_bytes, max_bytes)), None).unwrap();
}

pub fn get_peak_memory_mib(process: &ServerProcess) -> u64 {
    read_status_mib(process, "VmHWM:")
}

fn read_status_mib(process: &ServerProcess, label: &str) -> u64 {
    let status = std::fs::read_to_string(format!("/proc/{}/status", process.child.id())).unwrap();
    let size_kib = status.split_once(label).unwrap().1.split_whitespace().next().unwrap();
    size_kib.parse::<u64>().unwrap() / 1024
}
