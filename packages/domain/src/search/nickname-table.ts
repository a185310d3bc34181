/**
 * Given names, then what their bearers are called or how else the name is rendered. Other spellings of either side
 * (Luiz, Raphael) and regular diminutives (Pedrinho) follow from rules, and need no entry.
 */
export const PORTUGUESE_NICKNAMES = `
  adalberto: beto dal; adelaide: dela ade; adriana: dri drica adri didi; adriano: dri drico adri; afonso: fonso fonsinho;
  agostinho: tinho gusto; alberto: beto betinho betao berto; alessandra: ale sandra leca lele; alessandro: ale sandro;
  alexandra: ale xanda xandra alex sandra; alexandre: ale alex xande xandi xandy xandao xandinho xando; alfredo: fred fredo;
  alice: lili lice; aline: line lili; aloisio: lula; amanda: manda mandy mandinha; amelia: mel melinha; ana: aninha anita nana;
  anderson: dinho derson; andre: dede deco; andreia: deia dea dede; andressa: dessa; angela: gela anja; angelica: geli angel;
  antonia: tonha tonia toninha toinha; antonieta: tieta; antonio: toninho tonho toni tony tom tonico tonhao toinho totonho toto nico;
  aparecida: cida cidinha cidoca; aparecido: cido cidao; aristides: ari tide; ariovaldo: ari vado; armando: mando mandinho;
  arnaldo: naldo; artur: tutu tuca tuco; augusta: guta; augusto: guto gugu; aurelio: lelo; auxiliadora: dora dodo dorinha;
  barbara: babi ba barbie; bartolomeu: barto; beatriz: bia bea bibi biazinha triz tiz; benedita: bene dita ditinha;
  benedito: bene dito bento ditinho; benjamim: ben benja; bernadete: dete berna; bernardo: be berna bene nardo;
  bianca: bia bibi; bruna: bru; bruno: bru; caetano: cae caca; camila: cami mila ca caca milinha;
  carlos: carlinhos carlao carlito caca cadu cacau calu caco kadu; carmem: carminha; carmo: carminha;
  carolina: carol lina caca nina; caroline: carol; cassia: caca; catarina: cata cati cat nina caca; cecilia: ceci cica cissa cila;
  celina: ce; cicero: cico cicinho; clara: cacau caca; clarice: cla; clarissa: cla issa; claudia: cacau clau dinha;
  claudio: cacau clau dinho; conceicao: ceica ceicao conce sao concha cota; cristiana: cris; cristiane: cris; cristiano: cris;
  cristina: cris tina kiki; cristovao: cris tovao; daniel: dani dan; daniela: dani; daniele: dani; danilo: dan dani nilo;
  debora: debi deby de dede; denise: de deni nise; deolinda: linda; diego: di didi; diogo: di didi; dolores: lola dodo;
  domingos: mingo mingos; doroteia: dora doro teia; douglas: doug dodo; edmilson: ed edi; edmundo: ed mundinho; edson: ed edinho;
  eduarda: duda dudinha edu madu; eduardo: dudu edu du duda dado ed cadu; elaine: laine; eleonora: nora leo; eliana: eli lia lili nana;
  eliane: eli lili liane nane; elisa: lisa lili; elisabete: bete beth betinha betty lisa elisa bebete liz; elisangela: elis eli;
  emanuel: manu mane; emanuela: manu; emanuele: manu; emilia: mila mili; ernesto: neto; esmeralda: mera; estefania: tefa fani;
  estela: tete teca; eugenia: geni gena; eugenio: geninho; eunice: nice; evandro: vando; everton: ton tom; ezequiel: zeque quiel;
  fabiana: fabi bia fafa; fabiano: fabi; fabio: binho; fabiola: fabi; fabricio: fafa bricio; fatima: fafa fati fatinha;
  felipe: lipe fe pipo lipinho lipao felipao; fernanda: fe fer nanda fefe nandinha mafe; fernando: fe fer nando fefe nandinho nandao;
  filomena: filo mena; flavia: fla; flavio: fla; florencia: flor; francisca: chica chiquinha fran kika quica;
  francisco: chico chiquinho chicao fran kiko quico xico; franciele: fran; frederico: fred dico kiko;
  gabriel: gabi biel gab gabo bielzinho; gabriela: gabi gaby bibi gabs; gabriele: gabi; genoveva: veva; geraldo: gera ge dinho;
  gertrudes: tude; getulio: gege; gilberto: gil beto giba betinho; gilmar: gil; gilson: gil; giovana: gi gio giovaninha; giovani: gio;
  gisele: gi gigi; gloria: glo goia; graca: gal gracinha; gracas: graca gracinha; graziela: grazi; graziele: grazi; gregorio: greg;
  guilherme: gui guiga guigo guigui; gustavo: gu guga guto gus tavo; helena: lena leninha lele; heloisa: helo lolo;
  henrique: rique rick ique kiko riquinho; henriqueta: queta; hermenegildo: gildo; hilda: dinha; humberto: beto betinho;
  inacio: nacio; ines: nene; iolanda: ioio landa; irene: nene; isabel: bel bebel isa belinha mabel; isabela: isa bela bel belinha bebel;
  isabele: isa bel; isadora: isa dora; ivone: voninha; jaqueline: jaque jack; jeferson: jef jefinho; jeronimo: jero; jessica: je jessi;
  joana: jo juju; joao: joaozinho jao janjao jango joca juca jota; joaquim: quim quincas quinzinho juca joca; joaquina: quina;
  jonatas: jon joni; jorge: joca; jose: ze zeca zezinho zeze zezao juca zito zequinha maze; josefa: zefa zefinha; josefina: fina zefa;
  josiane: josi; julia: ju juju; juliana: ju juju juli; juliano: ju; julio: juca ju; junior: juninho jr juca; jussara: ju sara;
  katia: ka kaka; lais: lala; larissa: lari lala; laura: lala lau; leandro: le leo; leonardo: leo nardo leozinho; leonel: leo;
  leonor: nono nor; leopoldo: leo poldo; leticia: le lele leti ticia; lidia: lili; lilian: lili; liliane: lili; livia: lili li;
  lorena: lo lore lolo; lourdes: lurdinha lu malu; lourenco: loro; luana: lu lua; lucas: luquinhas luca lucao lu; lucia: lu lulu malu;
  luciana: lu lulu luci; luciano: lu; lucilia: cila; ludmila: lud mila; luis: lu lula luisinho luisao lulu; luisa: lu lulu malu isa;
  madalena: mada lena; magali: maga; manuel: manu mane maneco manezinho neco nelo manolo maneca; manuela: manu nela;
  marcela: ma cela celinha; marcelo: celo tchelo celinho; marcos: marquinhos marcao marquinho quinho; marco: marquinhos;
  margarete: marga margo meg; margarida: guida marga magda; maria: mariazinha mari mia cota maricota malu maju madu mafe maze;
  mariana: mari nana; marilia: mari lila; marina: mari nina; marlene: lene; mateus: teus teteu mat teu; matilde: tilde;
  mauricio: mau maumau; maximiliano: max; melissa: mel; michele: mi mimi; miguel: mig guel; milena: mi mile lena; miriam: mi mimi;
  monica: moni nica; murilo: mu muri; natalia: nati nat naty nata tata; nelson: nelsinho; nicolas: nico nick; nicolau: nico lau;
  nicole: nic nick nini; norberto: beto; olivia: oli livia; orlando: lando; osvaldo: vado vadinho valdo dinho vava; otavio: tavinho tavo tata;
  pamela: pam; patricia: pati paty pat ticia tica; paula: paulinha; paulo: paulinho paulao; pedro: pepe peu pedroca pepeu;
  priscila: pri; rafael: rafa fael rafinha; rafaela: rafa rafinha; raimunda: mundica mundinha rai; raimundo: mundinho mundico rai dico;
  raquel: quel kel; rebeca: beca; regina: re gina; reginaldo: regi regis naldo; reinaldo: rei naldo; renata: re tata nata;
  renato: re nato tato; ricardo: rica rick rico cadinho cado caco; rita: ritinha; roberta: beta ro robi;
  roberto: beto betinho betao berto bob; rodolfo: dolfo; rodrigo: digo digao rod diguinho ro drigo; rogerio: roger ro gerio;
  romulo: romo; ronaldo: naldo roni; rosa: rosinha; rosana: ro zana; rosangela: ro rosa rose; rosemeire: rose meire; rubens: rubinho binho rubao;
  sabrina: sa sassa bina; salvador: dodo; samanta: sam; samuel: samuca sam samu muca; sandra: sandy; sebastiana: tiana bastiana;
  sebastiao: tiao bastiao seba tiaozinho; sergio: serginho serjao; severina: biu nina; severino: biu bio; sidnei: sid nei; silvana: sil;
  silvia: sil; simone: si mone; socorro: corrinha help; sofia: so sofi fifi; solange: sol; sueli: su; susana: su susi suzy;
  tais: tata; talita: tali tata; tamires: tami; tania: taninha; tatiana: tati; tatiane: tati; teodoro: teo; teresa: tete tere teca terezinha;
  terezinha: tete tere teca; tiago: ti thi tiaguinho; tomas: tom; ubirajara: bira; ubirata: bira; ubiratan: bira; valdemar: vava dema;
  valdir: val didi; valdomiro: miro; valentina: val tina valen; valeria: val lela; valter: valtinho; vanderlei: vando vander derlei;
  vanessa: van nessa; vera: verinha; veronica: vero veve; vicente: vic centinho; vinicius: vini; virginia: gina vivi; vitor: vitinho vitao;
  vitoria: vi vic vicky vivi toia; viviane: vivi; viviana: vivi; vladimir: vlad; wagner: vaguinho guinho; washington: uoshi tom;
  wellington: well tom; wesley: wes; william: will; wilson: will; yasmin: yas mimi; zacarias: zaca; zuleica: zu zuzu; zulmira: zu mira`;

export const SPANISH_NICKNAMES = `
  alejandra: ale jandra; alejandro: ale alex jandro; alfonso: poncho; antonio: tono toni; concepcion: concha conchita; consuelo: chelo;
  dolores: lola lolita; eduardo: lalo; enrique: quique kike; ernesto: neto; francisca: paca paquita; francisco: paco pancho curro;
  graciela: chela; gregorio: goyo; guadalupe: lupe lupita; guillermo: memo guille; ignacio: nacho; isabel: chabela; javier: javi;
  jesus: chuy chucho; jorge: coque; jose: pepe chepe; josefa: pepa; luis: lucho; manuel: manolo; mercedes: meche merche;
  ramon: moncho; rosario: charo chayo; salvador: chava; santiago: santi; sergio: checo; vicente: chente`;

export const ENGLISH_NICKNAMES = `
  abigail: abby; albert: al bert; alexander: alex sandy xander sasha; alexandra: lexi sasha; andrew: andy drew; anthony: tony;
  barbara: barb; benjamin: ben benny; catherine: cathy kate katie kitty cat; charles: charlie chuck; charlotte: lottie charlie;
  christine: chris tina; christopher: chris kit; daniel: danny; david: dave davi deivid; deborah: debbie deb; donald: don;
  dorothy: dot dottie; edward: ed eddie ted ned; eleanor: ellie nora nell; elizabeth: liz lizzie beth betty betsy eliza libby;
  frances: fran; francis: frank; frederick: fred freddie; geoffrey: jeff jeffrey; gerald: jerry; gregory: greg; harold: harry hal;
  henry: harry hank; jacob: jake; james: jim jimmy jamie; jeffrey: jeff; jennifer: jen jenny; jessica: jess; john: jack johnny;
  jonathan: jon; joseph: joe joey; joshua: josh; judith: judy; katherine: kate katie kathy kat; kenneth: ken kenny; kimberly: kim;
  lawrence: larry; margaret: maggie meg peggy marge; mary: molly polly; matthew: matt; michael: mike mick mickey maicon maikel;
  nathaniel: nate nathan; nicholas: nick; patricia: patty trish; patrick: pat paddy; peter: pete; philip: phil; raymond: ray;
  rebecca: becky becca; richard: rick dick rich ricky; robert: bob rob bobby robbie; ronald: ron; samuel: sammy; sarah: sally;
  sean: shawn; stephen: steve steven; steven: steve; susan: sue susie; theodore: ted teddy theo; thomas: tom tommy; timothy: tim;
  victoria: vicky tori; walter: walt; william: bill will billy liam; zachary: zach`;
