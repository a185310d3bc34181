; What the installer and the launcher have in common. build.ts defines VERSION, WORK and OUTPUT.
Target amd64-unicode
Name "Guest List"
OutFile "${OUTPUT}"
RequestExecutionLevel user
ManifestDPIAware true

VIProductVersion "${VERSION}.0"
VIAddVersionKey /LANG=0 ProductName "Guest List"
VIAddVersionKey /LANG=0 FileDescription "Guest List"
VIAddVersionKey /LANG=0 FileVersion "${VERSION}"
VIAddVersionKey /LANG=0 LegalCopyright ""

!include LogicLib.nsh
!include FileFunc.nsh

; Runs `guestlist` with no console. It leaves the exit code in $0, and what was printed in $1.
!macro Guestlist FOLDER ARGUMENTS
  nsExec::ExecToStack /MBCS '"${FOLDER}\node.exe" "${FOLDER}\dist\server\guestlist.js" ${ARGUMENTS}'
  Pop $0
  Pop $1
  ; nsExec took Node's UTF-8 (code page 65001) for the system's own code page.
  System::Call 'kernel32::MultiByteToWideChar(i 65001, i 0, m r1, i -1, w .r1, i ${NSIS_MAX_STRLEN})'
!macroend
