; "Guest List.exe", which the shortcuts run. It hides Node's console, and shows its answer in a message box.
;   (nothing)         start the server or find it, and open the browser
;   /quit             stop the server
;   /reset-password   open a page that sets the administrator's password
;   /awake=PID        keep the computer awake while that process lives
;   /S                with any of them: show no window
!include shared.nsh
Icon "${WORK}/icon.ico"
Caption "Guest List"

LoadLanguageFile "${NSISDIR}\Contrib\Language files\English.nlf"
LoadLanguageFile "${NSISDIR}\Contrib\Language files\PortugueseBR.nlf"
!include "${WORK}/texts.nsh"

; ES_CONTINUOUS, ES_SYSTEM_REQUIRED and ES_DISPLAY_REQUIRED: laptops with Modern Standby sleep when the screen does.
!define STAY_AWAKE 0x80000003
!define SYNCHRONIZE 0x00100000

Function StayAwake
  System::Call 'kernel32::OpenProcess(i ${SYNCHRONIZE}, i 0, i R1) p .r0'
  System::Call 'kernel32::SetThreadExecutionState(i ${STAY_AWAKE})'
  System::Call 'kernel32::WaitForSingleObject(p r0, i -1)'
FunctionEnd

Function .onInit
  ${GetParameters} $R0
  ${GetOptions} $R0 "/awake=" $R1
  ${IfNot} ${Errors}
    Call StayAwake
    SetErrorLevel 0
    Quit
  ${EndIf}
  ; Silence keeps an installer's pages away. The section puts it back to what was asked.
  ${IfThen} ${Silent} ${|} StrCpy $R9 "silent" ${|}
  SetSilent silent
FunctionEnd

Section
  ${IfThen} $R9 != "silent" ${|} SetSilent normal ${|}
  StrCpy $R2 "open"
  StrCpy $R3 "$(starting)"
  ${GetOptions} $R0 "/reset-password" $R1
  ${IfNotThen} ${Errors} ${|} StrCpy $R2 "open --reset-password" ${|}
  ${GetOptions} $R0 "/quit" $R1
  ${IfNot} ${Errors}
    StrCpy $R2 "quit"
    StrCpy $R3 "$(quitting)"
  ${EndIf}

  ${IfNot} ${Silent}
    Banner::show "$R3"
  ${EndIf}
  !insertmacro Guestlist "$EXEDIR" "$R2"
  ${IfNot} ${Silent}
    Banner::destroy
  ${EndIf}

  ${If} $0 != 0
    ${IfThen} $1 == "" ${|} StrCpy $1 "$(broken)" ${|}
    MessageBox MB_ICONSTOP|MB_SETFOREGROUND "$1" /SD IDOK
    SetErrorLevel 1
  ${ElseIf} $R2 != "open"
    MessageBox MB_ICONINFORMATION|MB_SETFOREGROUND "$1" /SD IDOK
  ${EndIf}
SectionEnd
