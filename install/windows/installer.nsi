; Installs for one user, with no administrator. The data is in another folder, which nothing here touches.
SetCompressor /SOLID ${COMPRESSOR}
!include shared.nsh
!include MUI2.nsh
!include WinVer.nsh

InstallDir "$LOCALAPPDATA\Programs\Guest List"
BrandingText "Guest List ${VERSION}"
AllowSkipFiles off

!define PROGRAM "$INSTDIR\guestlist-program"
!define LAUNCHER "${PROGRAM}\Guest List.exe"
!define MENU "$SMPROGRAMS\Guest List"
!define APPS_ENTRY "Software\Microsoft\Windows\CurrentVersion\Uninstall\GuestList"

!define MUI_ICON "${WORK}/icon.ico"
!define MUI_UNICON "${WORK}/icon.ico"
!define MUI_WELCOMEFINISHPAGE_BITMAP "${WORK}/side.bmp"
!define MUI_WELCOMEPAGE_TEXT "$(welcome)"
!define MUI_FINISHPAGE_RUN "${LAUNCHER}"
!define MUI_FINISHPAGE_RUN_TEXT "$(openNow)"
!define MUI_UNCONFIRMPAGE_TEXT_TOP "$(dataKept)"
!insertmacro MUI_PAGE_WELCOME
!insertmacro MUI_PAGE_INSTFILES
!insertmacro MUI_PAGE_FINISH
!insertmacro MUI_UNPAGE_CONFIRM
!insertmacro MUI_UNPAGE_INSTFILES
!insertmacro MUI_LANGUAGE English
!insertmacro MUI_LANGUAGE PortugueseBR
!include "${WORK}/texts.nsh"

; Windows will not delete a program while it runs, and one that has quit takes a moment to go.
!macro DeleteOnceEnded FILE
  StrCpy $2 0
  ${DoWhile} ${FileExists} "${FILE}"
    ${IfThen} $2 > 0 ${|} Sleep 250 ${|}
    Delete "${FILE}"
    IntOp $2 $2 + 1
    ${If} $2 > 60
      MessageBox MB_RETRYCANCEL|MB_ICONEXCLAMATION "$(inUse)" /SD IDCANCEL IDRETRY +2
      Abort
      StrCpy $2 0
    ${EndIf}
  ${Loop}
!macroend

!macro RemoveProgram
  ${If} ${FileExists} "${PROGRAM}\node.exe"
    DetailPrint "$(quitting)"
    !insertmacro Guestlist "${PROGRAM}" quit
  ${EndIf}
  !insertmacro DeleteOnceEnded "${PROGRAM}\node.exe"
  !insertmacro DeleteOnceEnded "${LAUNCHER}"
  RMDir /r "${PROGRAM}"
  Delete "${MENU}\*.lnk"
  RMDir "${MENU}"
!macroend

Function .onInit
  ${IfNot} ${AtLeastWin10}
    MessageBox MB_ICONSTOP "$(needsWindows10)" /SD IDOK
    Abort
  ${EndIf}
FunctionEnd

Section
  !insertmacro RemoveProgram
  SetOutPath "${PROGRAM}"
  File /r "${WORK}/program/*"

  SetOutPath "$INSTDIR"
  CreateDirectory "${MENU}"
  CreateShortcut "$DESKTOP\Guest List.lnk" "${LAUNCHER}"
  CreateShortcut "${MENU}\Guest List.lnk" "${LAUNCHER}"
  CreateShortcut "${MENU}\$(quitShortcut).lnk" "${LAUNCHER}" /quit
  CreateShortcut "${MENU}\$(resetShortcut).lnk" "${LAUNCHER}" /reset-password

  WriteUninstaller "$INSTDIR\Uninstall.exe"
  WriteRegStr HKCU "${APPS_ENTRY}" DisplayName "Guest List"
  WriteRegStr HKCU "${APPS_ENTRY}" DisplayVersion "${VERSION}"
  WriteRegStr HKCU "${APPS_ENTRY}" DisplayIcon "${LAUNCHER}"
  WriteRegStr HKCU "${APPS_ENTRY}" UninstallString '"$INSTDIR\Uninstall.exe"'
  WriteRegDWORD HKCU "${APPS_ENTRY}" NoModify 1
  WriteRegDWORD HKCU "${APPS_ENTRY}" NoRepair 1
SectionEnd

Section Uninstall
  !insertmacro RemoveProgram
  Delete "$DESKTOP\Guest List.lnk"
  DeleteRegKey HKCU "${APPS_ENTRY}"
  Delete "$INSTDIR\Uninstall.exe"
  RMDir "$INSTDIR"
SectionEnd
